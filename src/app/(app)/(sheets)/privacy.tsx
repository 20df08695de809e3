import type { ReactElement } from 'react'
import type { Feature } from '@/components/ui/feature-row'
import Camera from 'lucide-react-native/icons/camera'
import CloudUpload from 'lucide-react-native/icons/cloud-upload'
import CreditCard from 'lucide-react-native/icons/credit-card'
import Lock from 'lucide-react-native/icons/lock'
import Trash from 'lucide-react-native/icons/trash'
import { StyleSheet } from 'react-native'
import { DisclaimerCard } from '@/components/settings/disclaimer-card'
import { Card } from '@/components/ui/card'
import { FeatureRow } from '@/components/ui/feature-row'
import { SectionTitle } from '@/components/ui/section-title'
import { Sheet } from '@/components/ui/sheet'
import { useServices } from '@/hooks/use-app-context'
import { spacing } from '@/theme/metrics'

function listPrivacyPoints(hasCloud: boolean): Feature[] {
  return [
    { icon: Lock, color: 'success', title: 'We collect nothing', description: 'Brimwell has no account, no server, no ads and no analytics. What you log is stored on this phone.' },
    { icon: Camera, color: 'heartRate', title: 'The camera only reads your pulse', description: 'It is on only while you measure. No picture or video is kept. Brimwell is not a medical device.' },
    {
      icon: CloudUpload,
      color: 'water',
      title: 'Backups are yours',
      description: hasCloud
        ? 'They go to your own iCloud, or wherever you export them. Your iPhone’s own backup includes Brimwell too. We never see them.'
        : 'They stay on this phone, or go wherever you export them. Brimwell is left out of Google’s cloud backup.',
    },
    { icon: CreditCard, color: 'weight', title: 'The store handles payment', description: `${hasCloud ? 'Apple' : 'Google'} processes a membership. Brimwell only learns whether it is active.` },
    { icon: Trash, color: 'food', title: 'Deleting is up to you', description: `Removing the app deletes its data from this phone. Exported files${hasCloud ? ' and iCloud backups' : ''} stay until you delete them.` },
  ]
}

export default function PrivacyRoute(): ReactElement {
  const { cloudStore } = useServices()
  return (
    <Sheet title="Disclaimer and privacy">
      <DisclaimerCard />
      <SectionTitle>Your privacy</SectionTitle>
      <Card style={styles.points}>
        {listPrivacyPoints(cloudStore !== null).map(point => <FeatureRow key={point.title} {...point} />)}
      </Card>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  points: { gap: spacing.lg },
})

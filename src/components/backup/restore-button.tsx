import type { ComponentProps, ReactElement } from 'react'
import { router } from 'expo-router'
import { Button } from '@/components/ui/button'

/** Opens the list of backups. */
export function RestoreButton(buttonProps: Pick<ComponentProps<typeof Button>, 'variant' | 'size'>): ReactElement {
  return <Button label="Restore" onPress={() => router.navigate('/restore')} {...buttonProps} />
}

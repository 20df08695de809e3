import type { ReactElement } from 'react'
import type { ListRowProps } from '@/components/ui/list-row'
import type { ExportFormat } from '@/hooks/use-export'
import Share from 'lucide-react-native/icons/share'
import Table from 'lucide-react-native/icons/table'
import { RowCard } from '@/components/ui/card'
import { useExport } from '@/hooks/use-export'
import { BusyRow } from './busy-row'
import { ImportRow } from './import-row'

function ExportRow({ format, ...rowProps }: Pick<ListRowProps, 'icon' | 'color' | 'title'> & { format: ExportFormat }): ReactElement {
  const { isExporting, exportFile } = useExport(format)
  return <BusyRow {...rowProps} isBusy={isExporting} onPress={exportFile} />
}

export function FilesCard(): ReactElement {
  return (
    <RowCard>
      <ExportRow format="backup" icon={Share} color="water" title="Export backup file" />
      <ImportRow />
      <ExportRow format="spreadsheet" icon={Table} color="success" title="Export as spreadsheet" />
    </RowCard>
  )
}

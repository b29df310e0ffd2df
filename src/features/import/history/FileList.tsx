import FileCheck from 'lucide-react-native/icons/file-check';
import FileX from 'lucide-react-native/icons/file-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import type { FileReport } from '../../../core/import/history/stageFile';
import { useFormatter } from '../../../services/LocaleContext';
import { Button } from '../../../ui/Button';
import { IconBadge } from '../../../ui/IconBadge';
import { ListRow } from '../../../ui/ListRow';
import { Section } from '../../../ui/Section';
import { describeFile } from './describeFile';

/** Ten years of Takeout are 120 files. */
const COLLAPSED_FILE_COUNT = 3;

const OUTCOME_BADGES = {
  complete: { icon: FileCheck, tone: 'route' },
  partial: { icon: TriangleAlert, tone: 'accent' },
  empty: { icon: FileX, tone: 'accent' },
  unsupported: { icon: FileX, tone: 'danger' },
} as const;

/** Lists the files with a problem first. */
export function FileList({ files }: { files: readonly FileReport[] }): ReactNode {
  const formatter = useFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  const sortedFiles = [
    ...files.filter((file) => file.outcome !== 'complete'),
    ...files.filter((file) => file.outcome === 'complete'),
  ];
  const visibleFiles = isExpanded ? sortedFiles : sortedFiles.slice(0, COLLAPSED_FILE_COUNT);

  return (
    <Section title={formatter.formatCount(files.length, 'file')}>
      {visibleFiles.map((file, index) => (
        <ListRow
          key={index}
          title={file.name}
          subtitle={describeFile(formatter, file)}
          leading={<IconBadge {...OUTCOME_BADGES[file.outcome]} size={32} />}
        />
      ))}
      {visibleFiles.length < files.length && (
        <Button
          label="Show all files"
          variant="text"
          size="small"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Section>
  );
}

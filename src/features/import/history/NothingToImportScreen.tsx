import CircleAlert from 'lucide-react-native/icons/circle-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import type { FileReport } from '../../../core/import/history/stageFile';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { FormScreen } from '../../../ui/FormScreen';
import { ExportInstructions } from './ExportInstructions';
import { FileList } from './FileList';
import { HISTORY_IMPORT_TITLE } from './historyImportTitle';

interface NothingToImportScreenProps {
  files: readonly FileReport[];
  onChooseOtherFiles: () => void;
}

export function NothingToImportScreen({
  files,
  onChooseOtherFiles,
}: NothingToImportScreenProps): ReactNode {
  const isUnsupported = files.every((file) => file.outcome === 'unsupported');
  const unsupportedTitle = `${files.length === 1 ? 'This file' : 'These files'} cannot be imported`;
  return (
    <FormScreen
      title={HISTORY_IMPORT_TITLE}
      footer={<Button label="Choose other files" onPress={onChooseOtherFiles} />}
    >
      <Banner
        icon={isUnsupported ? CircleAlert : SearchX}
        tone={isUnsupported ? 'danger' : 'accent'}
        title={isUnsupported ? unsupportedTitle : 'Nothing to import'}
        message="Nothing in your journal has changed."
      />
      <FileList files={files} />
      <ExportInstructions />
    </FormScreen>
  );
}

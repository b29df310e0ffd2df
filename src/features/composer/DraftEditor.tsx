import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View, type TextInputInstance } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  getDraftType,
  hasUnsavedChanges,
  type Attachment,
  type Draft,
} from '../../core/entries/draft';
import { listDraftViolations, normalizeContent } from '../../core/entries/entryLimits';
import type { OpenedDraft } from '../../core/entries/openDraft';
import { useFormatter } from '../../services/LocaleContext';
import { Button } from '../../ui/Button';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { navigateBack } from '../../ui/navigateBack';
import { Screen } from '../../ui/Screen';
import { SCREEN_MARGIN } from '../../ui/theme';
import { DeleteEntrySheet } from '../entries/DeleteEntrySheet';
import { AttachmentPreview } from './AttachmentPreview';
import { ComposerHeader } from './ComposerHeader';
import { ComposerNotice, type Notice } from './ComposerNotice';
import { CopyProgress } from './CopyProgress';
import { EntryTextInput } from './EntryTextInput';
import { FilingChips } from './FilingChips';
import { getViolationMessage } from './getViolationMessage';
import { RecordingPanel } from './RecordingPanel';
import { TagEditor } from './TagEditor';
import { TextLimitNote } from './TextLimitNote';
import { TYPE_BAR_HEIGHT } from './TypeBar';
import { TypePicker } from './TypePicker';
import { UnfinishedDraftBanner } from './UnfinishedDraftBanner';
import { useComposerExit } from './useComposerExit';
import { useDraftSession } from './useDraftSession';
import { useMediaCapture } from './useMediaCapture';

/** Space between the caret and the type bar, for the tag suggestions or the next line. */
const CARET_MARGIN = 56;

export function DraftEditor({ openedDraft }: { openedDraft: OpenedDraft }): ReactNode {
  const { savedDraft, isRecovered } = openedDraft;
  const formatter = useFormatter();
  const insets = useSafeAreaInsets();
  const textInputRef = useRef<TextInputInstance>(null);
  const [shownNotice, showNotice] = useState<Notice | null>(isRecovered ? 'recovered' : null);
  const { session, draft } = useDraftSession(openedDraft);
  const capture = useMediaCapture(session, showNotice);
  const hasFailedCopy = capture.failedSources.length > 0;
  const hasUnsavedWork =
    hasUnsavedChanges(draft, savedDraft) || capture.isCapturing || hasFailedCopy;
  const exit = useComposerExit({ session, hasUnsavedWork, showNotice });

  const isEditing = draft.editedEntryIds.length > 0;
  const draftType = getDraftType(draft);
  const violations = listDraftViolations(draft);
  const tagViolation = violations.find(
    (violation) => violation === 'tag_too_long' || violation === 'too_many_tags',
  );
  const notice: Notice | null = violations.includes('too_many_photos')
    ? { violation: 'too_many_photos' }
    : (shownNotice ?? (hasFailedCopy ? 'copy_failed' : null));
  const changeDraft = (changes: Partial<Draft>): void => session.update(() => changes);
  const focusText = (): void => textInputRef.current?.focus();

  function changeText(text: string): void {
    // Typing dismisses a notice, because the keyboard leaves little room for it.
    showNotice(null);
    changeDraft({ text });
  }

  function removeAttachment({ mediaPath }: Attachment): void {
    showNotice(null);
    session.update(({ attachments }) => ({
      attachments: attachments.filter((attachment) => attachment.mediaPath !== mediaPath),
    }));
  }

  return (
    <Screen edges={['top']}>
      <ComposerHeader
        title={isEditing ? 'Edit entry' : 'New entry'}
        canSave={violations.length === 0 && !capture.isCapturing}
        isSaving={exit.isSaving}
        onCancel={navigateBack}
        onSave={exit.saveEntry}
      />
      {notice !== null && (
        <View style={styles.notice}>
          <ComposerNotice notice={notice} onRetryCopy={capture.retryFailedSources} />
        </View>
      )}
      <KeyboardAwareScrollView
        bottomOffset={TYPE_BAR_HEIGHT + CARET_MARGIN}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <FilingChips draft={draft} onChange={changeDraft} />
        {!isEditing && !hasUnsavedWork && (
          <UnfinishedDraftBanner
            openDraftId={draft.id}
            onContinue={(draftId) => router.setParams({ draftId })}
          />
        )}
        {capture.liveRecording === null ? (
          <AttachmentPreview attachments={draft.attachments} onRemove={removeAttachment} />
        ) : (
          <RecordingPanel recording={capture.liveRecording} onStop={capture.stopRecording} />
        )}
        {capture.pendingCount > 0 && <CopyProgress pendingCount={capture.pendingCount} />}
        <View style={styles.fields}>
          <EntryTextInput
            ref={textInputRef}
            text={draft.text}
            isCaption={draftType !== 'text' || capture.liveRecording !== null}
            autoFocus={!isEditing && draftType === 'text' && draft.unfinishedCapture === null}
            onChange={changeText}
          />
          <TagEditor
            tags={draft.tags}
            tagInput={draft.tagInput}
            error={tagViolation === undefined ? null : getViolationMessage(tagViolation, formatter)}
            onChange={changeDraft}
          />
          {/* A tap on the empty space below the fields focuses the text. */}
          <Pressable
            aria-hidden
            accessible={false}
            tabIndex={-1}
            onPress={focusText}
            style={styles.focusArea}
          />
        </View>
        {isEditing && (
          <Button
            label="Delete entry"
            icon={Trash}
            variant="secondary"
            size="small"
            onPress={() => exit.setConfirmation('delete')}
            style={styles.deleteButton}
          />
        )}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <TextLimitNote text={normalizeContent(draft).text} />
        <TypePicker draftType={draftType} capture={capture} onSelectText={focusText} />
      </KeyboardStickyView>
      <ConfirmSheet
        isVisible={exit.confirmation === 'discard'}
        title={isEditing ? 'Discard your changes?' : 'Discard this entry?'}
        description={
          isEditing
            ? 'The entry will stay as it was.'
            : 'It has not been saved, and cannot be brought back.'
        }
        confirmLabel="Discard"
        cancelLabel="Keep writing"
        isDestructive
        onConfirm={exit.discardDraft}
        onCancel={() => exit.setConfirmation(null)}
      />
      <DeleteEntrySheet
        isVisible={exit.confirmation === 'delete'}
        type={getDraftType(savedDraft)}
        onConfirm={exit.deleteEditedEntry}
        onCancel={() => exit.setConfirmation(null)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: 6 },
  content: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 16, gap: 16 },
  fields: { flexGrow: 1, gap: 8 },
  focusArea: { flexGrow: 1 },
  deleteButton: { alignSelf: 'center' },
});

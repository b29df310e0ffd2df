// SCAFFOLD
import type { DocumentPicker } from '../../src/core/files/documentPicker';
import type { FakeDependencies } from './fakeDependencies';

export type FakeDocumentPicker = DocumentPicker;

export function createFakeDocumentPicker(_dependencies: FakeDependencies): FakeDocumentPicker {
  return {} as FakeDocumentPicker;
}

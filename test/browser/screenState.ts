import type { PreviewPage } from './PreviewPage';

export interface ScreenState {
  /** `<screen>-<state>`, which starts the file name of its screenshots. */
  name: string;
  /** Opens the app and brings it into the state, as a user would where possible. */
  setUp(app: PreviewPage): Promise<void>;
}

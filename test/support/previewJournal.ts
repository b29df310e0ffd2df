import type { PreviewPage } from '../browser/PreviewPage';

const LONG_PLACE_NAME =
  'Confeitaria e Casa de Chá da Senhora da Boa Viagem do Cais das Pedras de Massarelos';
const LONG_LOCALITY = 'Lordelo do Ouro e Massarelos';
const LONG_ENTRY_TEXT = 'We talked about food until the tide had turned twice. '.repeat(40);

/** Renames a table, so that every query of it fails from now on. */
export function hideTable(app: PreviewPage, tableName: string) {
  return app.page.evaluate(
    (name) => window.preview.db.schema.alterTable(name).renameTo(`hidden_${name}`).execute(),
    tableName,
  );
}

/** Gives every place a very long name and locality, and every note a very long text. */
export function lengthenJournalText(app: PreviewPage) {
  return app.page.evaluate(
    async ({ name, locality, text }) => {
      const { db } = window.preview;
      await db.updateTable('places').set({ name, locality }).execute();
      await db.updateTable('entries').set({ text }).where('type', '=', 'text').execute();
    },
    { name: LONG_PLACE_NAME, locality: LONG_LOCALITY, text: LONG_ENTRY_TEXT },
  );
}

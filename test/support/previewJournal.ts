import type { PreviewPage } from '../browser/PreviewPage';

export const LONG_PLACE_NAME =
  'Confeitaria e Casa de Chá da Senhora da Boa Viagem do Cais das Pedras de Massarelos';
const LONG_LOCALITY = 'Lordelo do Ouro e Massarelos';
export const LONG_ENTRY_TEXT = 'We talked about food until the tide had turned twice. '.repeat(40);

/** Renames a table, so that every query of it fails from now on. */
export function hideTable(app: PreviewPage, tableName: string) {
  return app.page.evaluate(
    (name) => window.preview.db.schema.alterTable(name).renameTo(`hidden_${name}`).execute(),
    tableName,
  );
}

/** Adds `notes` to the stop of an existing note, `offsetMs` after it, and returns that stop's id. */
export function insertNotes(app: PreviewPage, notes: { text: string; offsetMs: number }[]) {
  return app.page.evaluate(async (addedNotes) => {
    const { db } = window.preview;
    const entry = await db
      .selectFrom('entries')
      .selectAll()
      .where('type', '=', 'text')
      .executeTakeFirstOrThrow();
    const rows = addedNotes.map(({ text, offsetMs }, index) => ({
      ...entry,
      id: `note${index}`,
      at: entry.at + offsetMs,
      text,
    }));
    await db.insertInto('entries').values(rows).execute();
    return entry.stop_id;
  }, notes);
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

/** Extends every tag to the limit of 30 characters, and gives every file a very long name. */
export function lengthenTagsAndFileNames(app: PreviewPage) {
  return app.page.evaluate(async () => {
    const { db } = window.preview;
    for (const { id, name } of await db.selectFrom('tags').select(['id', 'name']).execute()) {
      await db
        .updateTable('tags')
        .set({ name: name.padEnd(30, 'w') })
        .where('id', '=', id)
        .execute();
    }
    await db
      .updateTable('entries')
      .set({ file_name: 'Reservation_confirmation_cooking_class_2027-06-11_FINAL_v2.pdf' })
      .where('type', '=', 'file')
      .execute();
  });
}

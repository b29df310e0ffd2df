import type { PreviewPage } from './PreviewPage';

export const LONG_PLACE_NAME =
  'Museu Nacional de História Natural e da Ciência da Universidade, Jardim Botânico Entrance';
export const LONG_TEXT =
  'We queued in the rain for an hour, which turned out to be the best part of the day. '.repeat(7);
export const LONG_TAGS = ['a-very-long-tag-of-30-letters!', 'wwwwwwwwwwwwwwwwwwwwwwwwwwwwww'];

/** Gives every place of the journal a long name, and every text, tag and file a long value. */
export function lengthenContent(app: PreviewPage) {
  return app.page.evaluate(
    async ({ name, text, tags }) => {
      const { db } = window.preview;
      await db.updateTable('places').set({ name, locality: 'Vila Nova de Famalicão' }).execute();
      await db.updateTable('entries').set({ text }).where('text', 'is not', null).execute();
      await db
        .updateTable('entries')
        .set({ file_name: 'Reservation_confirmation_cooking_class_2027-06-11_FINAL_v2.pdf' })
        .where('type', '=', 'file')
        .execute();
      await db.updateTable('tags').set({ name: tags[0] }).where('name', '=', 'lunch').execute();
      await db.updateTable('tags').set({ name: tags[1] }).where('name', '=', 'summer').execute();
    },
    { name: LONG_PLACE_NAME, text: LONG_TEXT.trim(), tags: LONG_TAGS },
  );
}

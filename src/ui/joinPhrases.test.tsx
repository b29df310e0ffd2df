import { joinPhrases } from './joinPhrases';

test('short phrases can break only after the separator', () => {
  expect(joinPhrases(['3 visits', '10 Jun 2027'])).toBe(
    '3\u00a0visits\u00a0· 10\u00a0Jun\u00a02027',
  );
});

test('a long phrase keeps its spaces', () => {
  expect(joinPhrases(['Lordelo do Ouro e Massarelos'])).toBe('Lordelo do Ouro e Massarelos');
});

import type {Random} from '../random';

const VERBS = ['Call', 'Pay', 'Book', 'Renew', 'Check', 'Collect', 'Cancel', 'Email', 'Order'];
const OBJECTS = [
  'the dentist',
  'car insurance',
  'the boiler service',
  'library books',
  'council tax',
  'a prescription',
  'train tickets',
  'the café order',
  'Zoë’s present 🎁',
  'the water filter',
  'gym membership',
  'passport photos',
];
const QUALIFIERS = ['before the trip', 'for Mum', 'and ask about the refund that never arrived'];
const NON_LATIN_TITLES = [
  'Позвонить в поликлинику',
  'Оплатить интернет',
  'Ραντεβού με τον γιατρό',
  '燃えるゴミを出す',
  '给妈妈打电话',
  'دفع فاتورة الكهرباء',
  'दवा लेना',
];
const SENTENCES = [
  'The office closes at five on Fridays.',
  'Bring the letter and a proof of address.',
  'Compare the price with last year before agreeing.',
  'Details are at https://example.com/account/renewals.',
  'Ask whether the appointment can move to the morning.',
  'The spare key is with the neighbour.',
  'Квитанция лежит в верхнем ящике стола.',
  '受付は午前九時からです。',
];

export function generateTitle(random: Random): string {
  if (random.hasChance(15)) return random.pickItem(NON_LATIN_TITLES);
  const title = `${random.pickItem(VERBS)} ${random.pickItem(OBJECTS)}`;
  return random.hasChance(25) ? `${title} ${random.pickItem(QUALIFIERS)}` : title;
}

/** Half of the notes are empty, and one in twenty has 1,000 to 5,000 characters. */
export function generateNotes(random: Random): string {
  if (random.hasChance(50)) return '';
  const sentenceCount = random.hasChance(10) ? random.getInteger(25, 120) : random.getInteger(1, 3);
  const sentences = Array.from({length: sentenceCount}, () => random.pickItem(SENTENCES));
  return `${sentences.join(' ')}\nReference ${random.getInteger(10_000, 99_999)}`;
}

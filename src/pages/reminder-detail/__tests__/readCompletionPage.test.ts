import {createTestDevice} from '../../../../test/createTestDevice';
import {insertCompletions} from '../../../entities/completion';
import {readCompletionPage} from '../api/readCompletionPage';

it('pages through tied completion times, each once', async () => {
  const {database} = await createTestDevice();
  const completions = Array.from({length: 21}, (_, index) => ({
    id: `id-${index + 10}`,
    reminderId: 'reminder',
    dueAt: null,
    completedAt: Math.floor(index / 5),
    onTime: true,
    reopenedAt: null,
  }));
  await insertCompletions(database, completions);

  const pages = [await readCompletionPage(database, 'reminder', undefined)];
  while (pages.at(-1).nextCursor) {
    pages.push(await readCompletionPage(database, 'reminder', pages.at(-1).nextCursor));
  }

  expect(pages.flatMap(page => page.completions)).toEqual([...completions].reverse());
});

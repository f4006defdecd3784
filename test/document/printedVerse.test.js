import { blocksIn } from '../../src/document/blocks';
import { markedPdf, wholeOf } from '../support/sourceTexts';

const VERSE = '港の灯\n霧の夜にひとつまたひとつ\n鳥が降りる\n朝を待つ';

test.each([
  [VERSE, VERSE],
  [
    '港の灯は霧の夜に\nひとつずつ消えて\n鳥が降りた',
    '港の灯は霧の夜にひとつずつ消えて鳥が降りた',
  ],
])('the printed lines %j read as %j', (page, shown) => {
  const source = markedPdf([page]);
  expect(blocksIn(source, wholeOf(source))[0].text).toBe(shown);
});

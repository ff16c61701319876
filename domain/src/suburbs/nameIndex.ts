import { plainWords, spellOut } from './names';
import { once } from './once';
import { columns } from './table';

/**
 * Every name in one string, each between newlines. The engine's own `indexOf` scans it far faster than a loop in
 * JavaScript can without a JIT, and there is next to nothing to build.
 */
class NameIndex {
  readonly names: string[];
  private readonly text: string;
  private readonly rowAt: Uint16Array;

  constructor(column: string) {
    this.names = column.split('\n');
    this.text = `\n${column}\n`;
    this.rowAt = new Uint16Array(this.text.length);
    let start = 0;
    this.names.forEach((name, row) => this.rowAt.fill(row, start, (start += name.length + 1)));
  }

  /** Visits the rows that contain `fragment`, most populous first, until `visit` returns true. */
  scan(fragment: string, visit: (row: number) => unknown): void {
    const { text, rowAt } = this;
    let previous = -1;
    for (let at = text.indexOf(fragment); at >= 0; at = text.indexOf(fragment, at + 1)) {
      const row = rowAt[at] ?? 0;
      if (row !== previous && visit(row) === true) return;
      previous = row;
    }
  }
}

const folded = once(() => spellOut(plainWords(columns.name)));

/** Names with a space before every word: " saint kilda east". */
export const spacedNames = once(() => new NameIndex(` ${folded().replace(/\n/g, '\n ')}`));

/** Names with no spaces: "saintkildaeast". */
export const joinedNames = once(() => new NameIndex(folded().replace(/ /g, '')));

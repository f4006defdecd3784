import { foldCase } from '../../document/typography';
import { typedForm } from './typedForm';

/** The form in which a text and a query are compared. */
export function searchForm(text: string): string {
  return foldCase(typedForm(text));
}

let latest = { query: '', form: '' };

/** One query is put to many texts in a row, so the latest is kept. */
export function queryForm(query: string): string {
  if (query !== latest.query) {
    // The line break makes a leading "> " drop out, as it does in a text.
    latest = { query, form: searchForm(`\n${query}`).trim() };
  }
  return latest.form;
}

/** For short texts. Every text contains a blank query. */
export function containsQuery(text: string, query: string): boolean {
  const form = queryForm(query);
  return form === '' || searchForm(text).includes(form);
}

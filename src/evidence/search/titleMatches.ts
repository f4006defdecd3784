/** @deprecated Use `containsQuery`. */
export { containsQuery as titleMatches } from './query';

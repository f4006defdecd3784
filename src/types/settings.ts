export type Scheme = 'light' | 'dark';
export type Appearance = Scheme | 'system';

export interface Settings {
  appearance: Appearance;
  sampleHidden: boolean;
  showAllEvidence: boolean;
}

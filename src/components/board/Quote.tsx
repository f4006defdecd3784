import { View } from 'react-native';
import { reflowSnippet } from '../../evidence/display/reflow';
import { Label, type LabelProps } from '../common/Label';

export const shownQuote = (quote: string) =>
  reflowSnippet({ before: '', excerpt: quote, after: '' }).excerpt;

export function Quote(props: LabelProps) {
  return (
    <View className="max-w-full border-l-2 border-highlight-line pl-3">
      <Label variant="quote" {...props} />
    </View>
  );
}

import { reflowSnippet } from '../../evidence/display/reflow';
import { Label, type LabelProps } from '../common/Label';

export function Quote({
  children,
  ...props
}: LabelProps & { children: string }) {
  return (
    <Label variant="quote" {...props}>
      {reflowSnippet({ before: '', excerpt: children, after: '' }).excerpt}
    </Label>
  );
}

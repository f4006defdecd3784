import { Label } from './Label';

export function SectionTitle({ children }: { children: string }) {
  return (
    <Label
      role="heading"
      variant="badge"
      tone="inkSecondary"
      className="mt-2 px-1 uppercase tracking-[0.6px]"
    >
      {children}
    </Label>
  );
}

import type { ReactNode } from 'react';
import { Label } from '../common/Label';

export function ReaderNote({ children }: { children: ReactNode }) {
  return (
    <Label
      variant="caption"
      tone="inkSecondary"
      className="bg-well px-4 py-1.5 text-center"
    >
      {children}
    </Label>
  );
}

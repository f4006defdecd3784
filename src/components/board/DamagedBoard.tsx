import { messageOf } from '../../constants/messages/general';
import { useStartBoardAfresh } from '../../hooks/useClips';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { ScrollColumn } from '../common/Screen';

export function DamagedBoard({ error }: { error: unknown }) {
  const startAfresh = useStartBoardAfresh();
  return (
    <ScrollColumn>
      <Notice
        tint="danger"
        icon="alert-circle"
        title="No clip could be recovered"
        details={[messageOf(error)]}
      >
        <Button label="Start a new board" onPress={startAfresh} />
      </Notice>
    </ScrollColumn>
  );
}

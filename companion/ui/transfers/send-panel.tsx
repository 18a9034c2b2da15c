import { mdiSend, mdiTrayArrowUp } from '@mdi/js';
import { formatCount } from '@pc-mouse-control/presentation/formatters';
import { MAX_TEXT_LENGTH } from '@pc-mouse-control/protocol/limits';
import { useRef, useState, type ChangeEvent, type ReactNode } from 'react';
import type { TransferPeer } from '../../src/window/window-api';
import { Button } from '../components/button';
import { IconBadge } from '../components/graphics';
import { useCompanion } from '../context';

interface SendPanelProps {
  destination: TransferPeer;
  isDraggingFiles: boolean;
  onFiles(files: File[]): void;
}

function TextComposer({ destination }: { destination: TransferPeer }): ReactNode {
  const { runCommand } = useCompanion();
  const [text, setText] = useState('');
  const isTooLong = text.length > MAX_TEXT_LENGTH;
  const canSend = text !== '' && !isTooLong;
  const sendText = async (): Promise<void> => {
    if (canSend && (await runCommand({ type: 'sendText', peerId: destination.peerId, text }))) setText('');
  };
  return (
    <div className="field composer">
      <div className="line">
        <textarea
          aria-label="Text to send"
          aria-invalid={isTooLong}
          placeholder="Type or paste text or a link"
          value={text}
          onChange={(event) => setText(event.target.value)}
          onKeyDown={(event) => event.key === 'Enter' && event.ctrlKey && sendText()}
        />
        <Button variant="tonal" icon={mdiSend} title="Ctrl+Enter" disabled={!canSend} onClick={sendText}>
          Send text
        </Button>
      </div>
      {isTooLong && (
        <p role="alert" className="error">
          {formatCount(text.length - MAX_TEXT_LENGTH, 'character')} too long. Shorten it, or send it as a file.
        </p>
      )}
    </div>
  );
}

export function SendPanel({ destination, isDraggingFiles, onFiles }: SendPanelProps): ReactNode {
  const inputRef = useRef<HTMLInputElement>(null);
  const handleChoice = ({ target }: ChangeEvent<HTMLInputElement>): void => {
    onFiles(Array.from(target.files ?? []));
    target.value = '';
  };
  return (
    <>
      <div className={`drop-zone ${isDraggingFiles ? 'active' : ''}`}>
        <IconBadge path={mdiTrayArrowUp} />
        <div className="grow">
          <strong className="truncated">Drop files or a folder to send to {destination.name}</strong>
          <p className="secondary">
            {destination.isConnected
              ? 'Keep this window open until they are sent.'
              : 'It is offline. Files wait here until it connects.'}
          </p>
        </div>
        <Button onClick={() => inputRef.current?.click()}>Choose files</Button>
        <input ref={inputRef} type="file" multiple hidden onChange={handleChoice} />
      </div>
      <TextComposer destination={destination} />
    </>
  );
}

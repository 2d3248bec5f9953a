import { useState } from 'react';

const CONFIRMATION_MS = 1200;

interface CopyButtonProps {
  text: string;
  label?: string;
  className?: string;
  onCopy?: () => void;
}

export function CopyButton({
  text,
  label = text,
  className = 'value',
  onCopy,
}: CopyButtonProps) {
  const [isCopied, setIsCopied] = useState(false);

  async function copyText() {
    await navigator.clipboard.writeText(text);
    onCopy?.();
    setIsCopied(true);
    setTimeout(() => setIsCopied(false), CONFIRMATION_MS);
  }

  return (
    <button className={className} title={`Copy ${text}`} onClick={copyText}>
      {label}
      {isCopied && (
        <span className="tooltip" role="status">
          Copied
        </span>
      )}
    </button>
  );
}

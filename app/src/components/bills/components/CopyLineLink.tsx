import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../hooks/useServices';
import { TextLink } from '../../ui';

interface CopyLineLinkProps {
  line: string;
}

export function CopyLineLink({ line }: CopyLineLinkProps) {
  const { t } = useTranslation('bills');
  const { clipboard } = useServices();
  const [copiedLine, setCopiedLine] = useState<string | null>(null);
  const isCopied = copiedLine === line;

  async function copyLine() {
    await clipboard.writeText(line);
    setCopiedLine(line);
  }

  return (
    <TextLink
      label={t(isCopied ? 'boleto.copied' : 'boleto.copy')}
      color={isCopied ? 'success' : 'accent'}
      compact
      onPress={copyLine}
    />
  );
}

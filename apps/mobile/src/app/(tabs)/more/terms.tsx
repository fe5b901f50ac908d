import type { ReactElement } from 'react';
import { LegalText } from '@/components/more/LegalText';

export default function TermsScreen(): ReactElement {
  return <LegalText name="terms" />;
}

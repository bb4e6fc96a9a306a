import type { TextSpan } from '@tornado/model/formula/syntax';

import type { TextInputProps } from '../../../ui/text-input';

export interface UnderlinedInputProps extends TextInputProps {
  value: string;
  underlinedSpan: TextSpan | undefined;
}

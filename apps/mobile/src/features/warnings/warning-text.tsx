import { NetworkError } from '../../services/api-client';
import { StateView } from '../../ui/state-view';
import { Text } from '../../ui/text';
import { unwrapProductText } from './product-text';
import { useWarningText } from './use-warning-text';

interface WarningTextProps {
  textPath: string;
  extractBody?: (text: string) => string;
}

export function WarningText({ textPath, extractBody = (text) => text }: WarningTextProps) {
  const { data: text, error, refetch } = useWarningText(textPath);
  if (text !== undefined) return <Text selectable>{unwrapProductText(extractBody(text))}</Text>;
  if (!error) return <StateView state="loading" title="Loading the text" />;
  return (
    <StateView
      state={error instanceof NetworkError ? 'offline' : 'error'}
      title="Can’t load the text"
      message="It isn’t saved on this device yet."
      action={{ label: 'Try again', onPress: () => void refetch() }}
    />
  );
}

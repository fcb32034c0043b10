import {SafeAreaProvider} from 'react-native-safe-area-context';

export default function App(): React.JSX.Element {
  return <SafeAreaProvider />;
}

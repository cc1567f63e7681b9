// A titled card of the listing's detail.
import { Text } from 'react-native';
import { TEXT } from '../../constants/theme';
import Card from '../layout/Card';

export default function DetailSection({ title, children }) {
  return (
    <Card>
      <Text role="heading" aria-level={3} style={TEXT.title}>
        {title}
      </Text>
      {children}
    </Card>
  );
}

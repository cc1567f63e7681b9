// An amount of money under a small label.
import { formatDollars } from '@dealer-car-buying/rules/formats';
import { Text, View } from 'react-native';
import { TEXT } from '../../constants/theme';

export default function Figure({ label, amount, textStyle = TEXT.title }) {
  return (
    <View>
      <Text style={TEXT.caption}>{label}</Text>
      <Text style={textStyle}>{formatDollars(amount)}</Text>
    </View>
  );
}

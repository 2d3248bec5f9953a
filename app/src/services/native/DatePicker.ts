import { Platform } from 'react-native';
import { AndroidDatePicker } from './AndroidDatePicker';
import { IosDatePicker } from './IosDatePicker';

export const DatePicker =
  Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker;

import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { DeviceServices } from '../services/DeviceServices';

// The library types its ref as gesture-handler's wrapper, which forwards to the native TextInput.
export const SheetTextInput = BottomSheetTextInput as DeviceServices['SheetTextInput'];

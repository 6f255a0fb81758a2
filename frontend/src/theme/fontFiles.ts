import icons from '../../generated/icons.ttf';
import TextBold from '../../generated/text-bold.ttf';
import TextRegular from '../../generated/text-regular.ttf';
import TextSemiBold from '../../generated/text-semibold.ttf';

export const fontFiles = { TextRegular, TextSemiBold, TextBold, icons };

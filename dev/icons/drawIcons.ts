import { writeAndroidResources } from './androidResources';
import { lamp, roundedBackdrop, svg } from './artwork';
import { writeIosAssets } from './iosAssets';
import { write } from './output';

write('assets/icon.svg', svg(roundedBackdrop, lamp));
writeIosAssets();
writeAndroidResources();

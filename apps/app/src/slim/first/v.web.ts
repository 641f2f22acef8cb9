// The first script of the phone page. It asks the server and the phone's storage while the others download.

// Not through the feature's index, which would bring its screens into this script.
import { openAhead } from '@/features/phone/sitting/head-start';
import { token } from '../router.web';

openAhead(token);

import { changeSite } from '../../../src/sites/changeSite.js';
import { TEST_PICTURE_URL } from '../../camera/createDevCameraInput.js';

export async function seedCamera({ context, sites }) {
    await changeSite(context, sites['Yard A'].id, ({ site }) => {
        site.rtspUrl = TEST_PICTURE_URL;
    });
}

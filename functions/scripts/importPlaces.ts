import {formatCount, plural} from '@domain/format';
import {mergePlaces} from '../src/places/importPlaces';
import {parseOfficeList} from './officeList';
import {readText} from './readText';
import {runAdminScript} from './runAdminScript';

runAdminScript('places:import -- FILE', async (file, {db}) => {
  const {places, recordErrors} = parseOfficeList(await readText(file));
  for (const recordError of recordErrors) {
    console.error(`Skipped ${recordError}`);
    process.exitCode = 1;
  }
  const changedCount = await mergePlaces(db, places);
  return `${plural(places.length, 'place')} read, ${formatCount(changedCount)} new or changed, ${formatCount(recordErrors.length)} skipped.`;
});

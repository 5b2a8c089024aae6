import {setTariffSchema} from '@domain/sending/tariffSchema';
import {parseInput} from '../src/core/parseInput';
import {saveTariff} from '../src/sending/tariff';
import {readText} from './readText';
import {runAdminScript} from './runAdminScript';

runAdminScript('tariff:set -- FILE', async (file, {db}) => {
  const {tariff} = parseInput(setTariffSchema, {
    tariff: JSON.parse(await readText(file)),
  });
  return `The tariff is at version ${await saveTariff(db, tariff)}.`;
});

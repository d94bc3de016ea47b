import { expect, it } from 'vitest';
import {
  BASIC_GEAR,
  BLANKET,
  FOLDING_PANEL,
  FRIDGE,
  HOUSE_BATTERY,
  LIGHTS,
  SAMPLE_GEAR,
} from '@dev/scenarios/sampleGear';
import { deleteGearItem, saveGearItem, setPanelsPacked } from './gearChanges';
import { EMPTY_GEAR } from './gearCollections';
import { activateRig, deleteRig } from './rigChanges';

const generateId = () => 'rig-id';

it('creates "My rig" with all gear when the first battery is saved', () => {
  const { rigs } = saveGearItem(
    { ...EMPTY_GEAR, panels: [BLANKET] },
    'batteries',
    HOUSE_BATTERY,
    generateId,
  );

  expect(rigs).toMatchObject([
    { name: 'My rig', active: true, panelIds: [BLANKET.id], batteryIds: [HOUSE_BATTERY.id] },
  ]);
});

it('adds new gear to the active rig', () => {
  expect(saveGearItem(BASIC_GEAR, 'loads', LIGHTS, generateId).rigs[0].loadIds).toEqual([
    FRIDGE.id,
    LIGHTS.id,
  ]);
});

it('packs a new panel when the others are packed', () => {
  const { panels } = saveGearItem(
    setPanelsPacked(BASIC_GEAR, true),
    'panels',
    FOLDING_PANEL,
    generateId,
  );

  expect(panels.map((panel) => panel.deployed)).toEqual([false, false]);
});

it('keeps a fixed panel deployed when packing', () => {
  const { panels } = setPanelsPacked(
    { ...EMPTY_GEAR, panels: [BLANKET, { ...FOLDING_PANEL, isFixedMount: true }] },
    true,
  );

  expect(panels.map((panel) => panel.deployed)).toEqual([false, true]);
});

it('removes deleted gear from every rig', () => {
  expect(
    deleteGearItem(SAMPLE_GEAR, 'loads', FRIDGE.id).rigs.flatMap((rig) => rig.loadIds),
  ).not.toContain(FRIDGE.id);
});

it('refuses to delete the active rig’s last battery', () => {
  expect(() => deleteGearItem(BASIC_GEAR, 'batteries', HOUSE_BATTERY.id)).toThrow(
    "active rig's last",
  );
});

it('refuses to delete the only rig', () => {
  expect(() => deleteRig(BASIC_GEAR, BASIC_GEAR.rigs[0].id)).toThrow('only rig');
});

it('refuses to activate a rig without a battery', () => {
  const emptyRig = { ...BASIC_GEAR.rigs[0], id: 'empty', batteryIds: [], active: false };

  expect(() =>
    activateRig({ ...BASIC_GEAR, rigs: [...BASIC_GEAR.rigs, emptyRig] }, 'empty'),
  ).toThrow('has no battery');
});

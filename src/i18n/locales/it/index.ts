import common from './common.json';
import library from './library.json';
import map from './map.json';
import planner from './planner.json';

export const it = { common, library, map, planner };

import { createWorld, type World } from './backup-world';

/** A world that starts empty in each test of the file. */
export function worldForEachTest(): World {
  const world = createWorld();
  afterEach(() => {
    world.dispose();
    Object.assign(world, createWorld());
  });
  return world;
}

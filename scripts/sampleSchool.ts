// A small school with cases in every state, made through the public API.
import { dayOf, shiftDay, type Member, type NewCase, type Role } from '@janitorial/domain';
import { foundSchool, type Person, type School } from '../e2e/support/school';
import type { RunningServer } from '../e2e/support/server';
import { drawPhoto } from './samplePhotos';

const FLOORS: [building: string, floor: string, rooms: string[]][] = [
  ['Building A', 'Floor 1', ['Room 101', 'Room 102', 'Room 103', 'Cafeteria', 'Staff room']],
  ['Building A', 'Floor 2', ['Room 201', 'Room 202', 'Room 204', 'Library', 'Washroom']],
  ['Building B', 'Basement', ['Boiler room', 'Workshop']],
  ['Building B', 'Floor 1', ['Room 101', 'Art room', 'Music room']],
  ['Building B', 'Floor 2', ['Room 203', 'Room 204', 'Science lab']],
  ['Sports hall', 'Ground floor', ['Court', 'Changing room', 'Showers']],
  ['Schoolyard', 'North side', ['Bicycle racks', 'Playground']],
];

export interface SampleSchool extends School {
  janitor: Person;
  teacher: Person;
}

async function rename(person: Person, displayName: string): Promise<Person> {
  const { version } = person;
  return { ...person, ...(await person.call<Member>('PUT', '/me', { version, displayName })) };
}

export async function fillSampleSchool(server: RunningServer): Promise<SampleSchool> {
  const rooms = FLOORS.flatMap(([building, floor, names]) =>
    names.map((name) => [building, floor, name]),
  );
  const school = await foundSchool(server, { rooms, domain: 'example.org' });
  const { act, attach } = school;
  const join = async (role: Role, address: string, name: string): Promise<Person> =>
    rename(await school.add(role, address), name);
  const admin = await rename(school.admin, 'Administrator');
  const janitor = await join('janitor', 'janitor', 'Janitor');
  const groundskeeper = await join('janitor', 'grounds', 'Groundskeeper');
  const teacher = await join('reporter', 'reporter', 'Teacher');

  async function report(title: string, place: string, fields?: Partial<NewCase>): Promise<string> {
    const { id: locationId } = await school.locate(...place.split(' > '));
    return (await school.report(teacher, { title, locationId, ...fields })).id;
  }
  async function takeOn(by: Person, id: string, inDays: number, minutes: number): Promise<void> {
    await act(by, id, 'accepted');
    const plannedDate = shiftDay(dayOf(new Date()), inDays);
    await act(by, id, 'planned', { plannedDate, estimatedMinutes: minutes });
  }

  const mended = await report('Tap will not shut off', 'Building B > Floor 1 > Art room');
  await attach(teacher, mended, await drawPhoto('leakingTap'));
  await takeOn(janitor, mended, -1, 30);
  await act(janitor, mended, 'started');
  const { events } = await act(janitor, mended, 'completed', { text: 'Fitted a new cartridge.' });
  await attach(janitor, mended, await drawPhoto('mendedTap'), events.at(-1)?.id);

  const tiles = await report('Cracked wall tiles', 'Sports hall > Ground floor > Showers', {
    description: 'Four tiles by the second shower. The edges are sharp.',
  });
  await attach(teacher, tiles, await drawPhoto('crackedTiles'));
  await takeOn(janitor, tiles, 6, 120);
  await act(janitor, tiles, 'held', { text: 'Taped over. Waiting for matching tiles.' });

  const swing = await report('Swing chain is worn', 'Schoolyard > North side > Playground');
  await takeOn(groundskeeper, swing, 0, 45);

  await report('Blind is stuck halfway', 'Building A > Floor 2 > Library', { priority: 'low' });

  const radiator = await report('Radiator stays cold', 'Building A > Floor 1 > Room 102');
  await takeOn(janitor, radiator, 0, 60);
  await act(janitor, radiator, 'started');

  const tap = await report('Leaking tap', 'Building B > Floor 2 > Room 204', {
    description: 'The tap by the window drips all day.',
  });
  await attach(teacher, tap, await drawPhoto('leakingTap'));
  await takeOn(janitor, tap, 1, 30);
  await act(teacher, tap, 'commented', { text: 'The room is free after 14:00.' });

  await report('Fire door does not close', 'Building A > Floor 1 > Cafeteria', {
    description: 'It stops a hand short of the frame.',
    priority: 'urgent',
  });

  return { ...school, admin, janitor, teacher };
}

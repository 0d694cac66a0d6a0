/** Invented reviews, threads and lists, and one reported post for the console. */
import { LIST_TIERS } from '@runback/core/albumList';
import { listPopularAlbums, search } from '@runback/core/api/catalogue';
import { createList, getTierListTemplate } from '@runback/core/api/lists';
import { createReply, createThread, reportPost, saveReview } from '@runback/core/api/posts';
import { listRatings } from '@runback/core/api/ratings';
import type { Player, Scene } from './scene';

/** One entry for each of the most rated albums. `praise` comes from its highest scorer, `criticism` from its lowest. */
const DISCUSSIONS = [
  {
    praise:
      'No filler, and no features phoned in. The drums stay dusty, the writing stays specific, and the last three tracks land like one long exhale.',
    criticism: 'Four great songs and a lot of mood. The hooks blur together by the middle stretch.',
    rebuttal: 'The middle stretch is the whole point. Try it on a night drive.',
    thread: 'Best opening line on this one? I keep changing my mind.',
    answer: "Track two, and it isn't close. Sets up the whole record in one breath.",
  },
  {
    praise:
      'Took me three listens. Now I catch a new double meaning every time, and the sequencing is flawless.',
    criticism: 'The pen is sharp, but the mix buries it. I wanted one beat that takes a risk.',
    rebuttal: 'Headphones fix half of that. The low end is doing a lot.',
    thread: 'Do you score the skits or mark them N/A?',
    answer: 'N/A, always. A voicemail should not cost anyone a Classic.',
  },
  {
    praise:
      'Hungry from the first bar. It sounds like it was made with something to prove, and it proves it.',
    criticism: 'Same flow on almost every song. Good in a playlist, tiring front to back.',
    rebuttal: "If the flow is that good, I'll take twelve of it.",
    thread: 'Cut two tracks and this is album of the year. Which two?',
    answer: 'Keep them all, just swap the closer with the one before it.',
  },
];

async function listPlayersByScore({ server, players }: Scene, albumId: string): Promise<Player[]> {
  const ratings = await server.db
    .selectFrom('ratings')
    .select('user_id')
    .where('album_id', '=', albumId)
    .orderBy('score', 'desc')
    .orderBy('id')
    .execute();
  return ratings.flatMap((rating) => players.find(({ id }) => id === rating.user_id) ?? []);
}

async function addDiscussion(
  scene: Scene,
  albumId: string,
  texts: (typeof DISCUSSIONS)[number],
): Promise<void> {
  const raters = await listPlayersByScore(scene, albumId);
  const [fan, threadAuthor] = raters;
  const critic = raters.at(-1);
  if (!fan || !threadAuthor || !critic) return;

  const params = { id: albumId };
  const criticalReview = await critic.call(saveReview, { params, body: { body: texts.criticism } });
  await fan.call(saveReview, { params, body: { body: texts.praise } });
  await fan.call(createReply, { params: criticalReview, body: { body: texts.rebuttal } });
  const thread = await threadAuthor.call(createThread, { params, body: { body: texts.thread } });
  await fan.call(createReply, { params: thread, body: { body: texts.answer } });
}

async function addReportedThread({ players }: Scene, albumId: string): Promise<void> {
  const [author, ...reporters] = players.slice(-4) as [Player, ...Player[]];
  const thread = await author.call(createThread, {
    params: { id: albumId },
    body: { body: 'BEATS FOR SALE!!! Ten for the price of one, message me now' },
  });
  for (const reporter of reporters)
    await reporter.call(reportPost, { params: thread, body: { reason: 'spam' } });
}

async function addRankedList(owner: Player, title: string): Promise<void> {
  const ratings = await owner.call(listRatings, { params: { id: owner.id }, query: { sort: 'score' } });
  const items = ratings.items.slice(0, 8).map(({ album }) => ({ albumId: album.id }));
  await owner.call(createList, { body: { title, kind: 'ranked', items } });
}

async function addTierList(owner: Player, artistName: string): Promise<void> {
  const [artist] = (await owner.call(search, { query: { q: artistName } })).artists;
  if (!artist) throw new Error(`No sample artist has the name "${artistName}"`);
  const { albums } = await owner.call(getTierListTemplate, { params: { id: artist.id } });
  const items = albums.map(({ id }, index) => ({ albumId: id, tier: LIST_TIERS[index % 4] }));
  await owner.call(createList, { body: { title: `${artistName} tier list`, kind: 'tier', items } });
}

export async function addCommunitySamples(scene: Scene): Promise<void> {
  const [regular, rival] = scene.players as [Player, Player];
  const albums = await regular.call(listPopularAlbums, {});
  for (const [index, album] of albums.entries()) {
    const texts = DISCUSSIONS[index];
    if (texts) await addDiscussion(scene, album.id, texts);
    if (index === 0) await addReportedThread(scene, album.id);
  }

  await addRankedList(regular, 'No skips, ever');
  await addTierList(regular, 'Ansel Grey');
  await addRankedList(rival, 'For the last train home');
  await addTierList(rival, 'Mister Vellum');
}

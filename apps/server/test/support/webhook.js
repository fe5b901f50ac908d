import { serveFace } from '@modem/simulator';

/** An operator's endpoint on loopback. `posts` collects the bodies, and `status` is its answer. */
export async function startWebhook() {
  const webhook = { posts: [], status: 200 };
  const { url, close } = await serveFace(({ body }) => {
    webhook.posts.push(JSON.parse(body));
    return { status: webhook.status };
  });
  return Object.assign(webhook, { url, close });
}

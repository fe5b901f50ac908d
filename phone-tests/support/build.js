import { run } from '../../scripts/lib/run.mjs';

export default function build() {
  run('node', ['scripts/build-server.mjs']);
  run('node', ['scripts/build-phones.mjs']);
}

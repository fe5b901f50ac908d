declare module '@nlpjs/neural' {
  type Vector = Record<string, number>;

  export class NeuralNetwork {
    constructor(settings: { iterations: number; alpha: number });
    settings: { iterations: number; learningRate: number };
    /** Goes on from where it stopped, up to `settings.iterations` rounds in all. */
    train(corpus: { input: Vector; output: Vector }[]): unknown;
    run(input: Vector): Vector;
  }
}

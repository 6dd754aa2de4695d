/** `{coin}`, `{price}` and `{change}` are replaced with the simulated market's values. */
type Template = string;

/** One headline per publisher that carries the cluster. */
type Headlines = [Template, ...Template[]];

export interface DemoText {
  publishers: [string, string, string];
  rises: Headlines[];
  falls: Headlines[];
  reports: Headlines[];
  analyses: Headlines[];
  /** Names a major event in two publishers' words, so that the breaking rule applies. */
  incident: Headlines;
  summary: Template;
  paragraphs: Template[];
  notice: string;
}

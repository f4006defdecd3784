import { rolesOf, type Lexicon } from './lexicon';

export const CHINESE: Lexicon = {
  grammar: 'clauses',
  roles: rolesOf({
    spare: '此外 另外 因此 然而 总之 事实上',
    time: '年 月 日 天 季度 期间 目前 经过 經過 由于 由於 因为 因為',
    saying: '说 說 表示',
    negation: '不 没 沒 未 无 無 非 否 勿 唔 冇 难 難 很少',
    condition: `如 若 假 倘 只要 只有 除 一旦 万一 条件 條件 前提 情况下 情況下
      时 時 就 才 则 則 须 須 需 取决 取決`,
    hedge: `只 仅 僅 限 或 但 据 據 称 稱 说 說 表示 认为 認為 指 传 傳 怀疑 懷疑
      担心 擔心 相信 希望 看来 看來 可能 也许 也許 似乎 预 預 估 计划 計劃 拟 擬 理论 理論
      对于 對於 而言 平均 至少 最多 错 錯 谣 謠 吗 嗎 ? |`,
  }),
};

export const JAPANESE: Lexicon = {
  grammar: 'clauses',
  roles: rolesOf({
    spare: 'さらに しかし なお そして つまり',
    time: '年 月 日 春 夏 秋 冬 現在 末 結果',
    negation:
      'ない なか なく ません ず ぬ 不 未 無 非 否 ほとんど わけでは にくい',
    condition: 'ば たら なら もし 場合 限 条件 除 以外 次第 とき 時 際 ると 仮',
    hedge: `だけ のみ しか または ただし もっとも よると よれば という との とされ
      そうだ そうです らしい ようだ かも だろう でしょう 可能性 恐れ おそれ 予定 予想
      予測 見込 見通 計画 主張 述べ 言 語 話 思 考 疑 噂 誤 平均 では とって ? |`,
  }),
};

import type { Label } from './common';

export const READOUT_LABELS = {
  time: { zh: '时间', en: 'Time' },
  price: { zh: '现价', en: 'Price' },
  changePct: { zh: '涨跌幅', en: 'Percentage change' },
  change: { zh: '涨跌额', en: 'Price change' },
  high: { zh: '最高', en: 'High' },
  low: { zh: '最低', en: 'Low' },
  volume: { zh: '成交量', en: 'Volume' },
  amount: { zh: '成交额', en: 'Turnover amount' },
  turnoverRate: { zh: '换手率', en: 'Turnover rate' },
  volumeRatio: { zh: '量比', en: 'Volume ratio' },
  orderRatio: { zh: '委比', en: 'Order ratio' },
  outerVol: { zh: '外盘', en: 'Outer volume' },
  innerVol: { zh: '内盘', en: 'Inner volume' },
  mainNetFlow: { zh: '主力净流入', en: 'Main-force net flow' },
  xlNet: { zh: '超大单净流入', en: 'Extra-large order flow' },
  lNet: { zh: '大单净流入', en: 'Large order flow' },
  mNet: { zh: '中单净流入', en: 'Medium order flow' },
  sNet: { zh: '小单净流入', en: 'Small order flow' },
} as const satisfies Record<string, Label>;
export type ReadoutItem = keyof typeof READOUT_LABELS;
export const READOUT_ITEMS = Object.keys(READOUT_LABELS) as ReadoutItem[];

import type { Language } from '@stock-voice-alert/core/model';
import { inScript } from '@stock-voice-alert/core/phrasing';

/** One string of the interface. `{{name}}` marks a value. */
export interface Wording {
  zh: string;
  en: string;
  /** The English for a `count` of 1. */
  enOne?: string;
  /** Traditional Chinese, where converting `zh` is not enough. */
  tw?: string;
}
export type Strings = Record<string, Wording>;

/** Where Taiwan uses another word, not only other characters. */
const TAIWAN_WORDS: Record<string, string> = {
  设置: '設定',
  退出登录: '登出',
  登录: '登入',
  服务器: '伺服器',
  搜索: '搜尋',
  添加: '新增',
  保存: '儲存',
  导入: '匯入',
  导出: '匯出',
  文件: '檔案',
  网络: '網路',
  连接: '連線',
  在线: '線上',
  设备: '裝置',
  用户名: '使用者名稱',
  用户: '使用者',
  账号: '帳號',
  账户: '帳戶',
  默认: '預設',
  数据: '資料',
  信息: '資訊',
  加载: '載入',
  刷新: '重新整理',
  屏幕: '螢幕',
  剪贴板: '剪貼簿',
  粘贴: '貼上',
  撤销: '復原',
  推送: '推播',
  后台: '背景',
  实时: '即時',
  字符: '字元',
  访客: '訪客',
  游客: '訪客',
  粤语: '粵語',
};
const TAIWAN_PATTERN = new RegExp(Object.keys(TAIWAN_WORDS).join('|'), 'g');

export function wordedIn(language: Language, { zh, en, tw }: Wording): string {
  if (language === 'en') return en;
  if (language === 'zh-Hans') return zh;
  return (
    tw ??
    inScript(
      zh.replace(TAIWAN_PATTERN, (word) => TAIWAN_WORDS[word] ?? word),
      language,
    )
  );
}

export const common = {
  back: '戻る',
  cancel: 'キャンセル',
  close: '閉じる',
  delete: '削除',
  ok: 'OK',
  retry: 'もう一度試す',
  save: '保存',
  undo: '元に戻す',
};

export const data = {
  backup: {
    title: 'バックアップを作成',
    description: 'ノート・テンプレート・設定',
    failureTitle: 'バックアップできませんでした',
  },
  restore: {
    title: 'バックアップから復元',
    description: '今のデータに追加します',
    failureTitle: '復元できませんでした',
  },
  import: {
    title: 'テキストを読み込む',
    description: '.txtファイルをノートにします',
    failureTitle: '読み込めませんでした',
  },
  preview: {
    title: '復元しますか？',
    added: '{{itemCount, number}}件追加',
    changed: '{{itemCount, number}}件変更',
    message: '今あるノートと変更済みの設定はそのままです。内容が異なるノートは両方残します。',
    confirm: '復元',
    noChangeTitle: 'すでに最新です',
    noChangeMessage: 'このバックアップの内容は、すべてこの端末に入っています。',
  },
  restored: 'バックアップから復元しました',
  shareFailed: 'ファイルを保存・共有できません。空き容量を確認して、もう一度お試しください。',
  readFailed: 'ファイルを開けません。端末にダウンロードしてから、もう一度お試しください。',
  fileErrors: {
    tooLarge: 'ファイルサイズが上限の{{megabytes}}MBを超えています。',
    notUtf8: 'UTF-8のテキストではありません。文字コードをUTF-8にして保存し直してください。',
    empty: 'ファイルが空です。別のファイルを選んでください。',
    notBackup:
      'かずノートのバックアップではありません。名前が「kazunote-backup」で始まるファイルを選んでください。',
    truncated: 'バックアップが途中で切れています。もう一度コピーまたはダウンロードしてください。',
    newerVersion: '新しいバージョンで作成されたバックアップです。アプリを更新してください。',
    damaged: 'バックアップが破損しています。別のバックアップを選んでください。',
    notLoaded: 'この端末のデータを読み込めません。アプリを再起動してからお試しください。',
  },
};

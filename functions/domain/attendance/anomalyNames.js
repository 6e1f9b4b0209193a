// The names of a shift's anomalies, which read the same on the screens and on paper.
export const ANOMALY_NAMES = {
    zh: {
        accuracy: '定位不准',
        mocked: '虚拟定位',
        late: '延迟上传',
        clock: '手机时间不准',
        'too-long': '超过16小时',
        'missed-out': '缺下班卡',
        short: '不到30分钟',
        'shared-device': '与他人共用手机',
        'beyond-entered': '比已录入的时间长',
    },
    en: {
        accuracy: 'Weak location',
        mocked: 'Mock location',
        late: 'Sent late',
        clock: 'Phone clock wrong',
        'too-long': 'Over 16 hours',
        'missed-out': 'No check-out',
        short: 'Under 30 minutes',
        'shared-device': 'Shared phone',
        'beyond-entered': 'Longer than entered',
    },
};

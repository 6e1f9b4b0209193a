// The sample's invented companies, jobs and people.
import { CITY } from '../actors/hiring.js';
import { SHENZHEN } from '../actors/places.js';

// A job's `crew` is hired for it and works at its `site`; its `applicants` are still waiting.
export const COMPANIES = [
    {
        name: '陈志远',
        companyName: '深圳宏达建筑劳务有限公司',
        address: '深圳市宝安区新安街道创业一路88号',
        topUpFen: 8_000_000,
        sites: [
            { name: '宝安中心工地', ...SHENZHEN, radiusM: 100 },
            { name: '前海钢筋加工场', lat: 22.5296, lng: 113.8942, radiusM: 300 },
        ],
        jobs: [
            {
                title: '工地木工',
                description:
                    '住宅项目支模、拆模。有一年以上经验，自带手工具。包住，工地食堂每餐10元。工资每周结一次。',
                trade: 'construction',
                address: '宝安区新安街道海澜路与裕安一路交叉口',
                payType: 'daily',
                payFen: 38_000,
                headcount: 8,
                shiftStart: '07:30',
                shiftEnd: '17:30',
                site: 0,
                crew: ['王建国', '李大勇', '赵铁柱'],
                applicants: ['孙小军', '何文斌'],
            },
            {
                title: '箍筋加工',
                description: '在加工场用弯箍机做箍筋，按件计酬，熟手每天900件左右。有顶棚，不晒。',
                trade: 'construction',
                address: '南山区前海桂湾四路',
                payType: 'piece',
                payFen: 35,
                headcount: 3,
                site: 1,
                crew: ['马德胜'],
            },
            {
                title: '工地电工',
                description: '负责工地临时用电的布线和巡检。需持低压电工证。缴社保，月休4天。',
                trade: 'electrician',
                address: '宝安区新安街道海澜路与裕安一路交叉口',
                payType: 'monthly',
                payFen: 860_000,
                headcount: 2,
                site: 0,
                crew: ['周海涛'],
            },
            {
                title: '工地小工',
                description: '搬运材料、清理场地。不需要经验，有人带。',
                trade: 'general',
                address: '宝安区新安街道海澜路与裕安一路交叉口',
                payType: 'hourly',
                payFen: 2600,
                headcount: 6,
                site: 0,
                crew: ['刘桂芳', '张永福'],
            },
        ],
    },
    {
        name: '林晓梅',
        companyName: '深圳顺捷仓储物流有限公司',
        address: '深圳市龙华区观澜街道观光路1301号',
        topUpFen: 3_000_000,
        sites: [{ name: '观澜分拣中心', lat: 22.7196, lng: 114.0437, radiusM: 100 }],
        jobs: [
            {
                title: '快递分拣员',
                description: '在流水线上扫码、分拣小件包裹。室内有风扇，包一顿饭。',
                trade: 'warehouse',
                address: '龙华区观澜街道观光路1301号',
                payType: 'hourly',
                payFen: 2400,
                headcount: 20,
                shiftStart: '09:00',
                shiftEnd: '18:00',
                site: 0,
                crew: ['黄秀英', '阿依努尔·买买提'],
                applicants: ['孙小军'],
            },
            {
                title: '临时装卸工',
                description: '这两天到货多，需要人手卸车。单件不超过25公斤。',
                trade: 'warehouse',
                address: '龙华区观澜街道观光路1301号',
                payType: 'daily',
                payFen: 26_000,
                headcount: 10,
                flexible: true,
                instantBooking: true,
                payAtCheckOut: true,
                wagesHeld: true,
                site: 0,
            },
            {
                title: '叉车司机',
                description: '开3吨电动叉车上下货架。需持叉车证。缴社保，包住。',
                trade: 'driver',
                address: '龙华区观澜街道观光路1301号',
                payType: 'monthly',
                payFen: 720_000,
                headcount: 2,
                site: 0,
            },
            {
                title: '打包员',
                description: '电商订单的装箱、贴单。坐班，长白班。',
                trade: 'factory',
                city: CITY.dongguan,
                lat: 22.8151,
                lng: 114.0987,
                address: '塘厦镇林村工业区',
                payType: 'piece',
                payFen: 45,
                headcount: 12,
            },
        ],
    },
];

export const SEEKERS = [
    { name: '孙小军', trades: ['construction', 'warehouse'], prefersFlexible: true },
    { name: '何文斌', trades: ['construction'] },
    { name: '吴春花', trades: ['warehouse', 'general'], prefersFlexible: true },
];

// Has sent his ID card, and waits for the operator.
export const NEWCOMER = '郑家乐';

import type { Text } from '../../i18n/text';
import type { FindingKind } from './raise';

type Wording = { title: Text; why: Text };

const wording = (title: [en: string, th: string], why: [en: string, th: string]): Wording => ({
  title: { en: title[0], th: title[1] },
  why: { en: why[0], th: why[1] },
});

/** What looks wrong, and why it matters. `explain.ts` fills the placeholders. */
export const findingWording: Record<FindingKind, Wording> = {
  outsidePeriod: wording(
    ['Dated outside the period: %{bills}.', 'มีบิลที่วันที่อยู่นอกช่วงประเมิน: %{bills}'],
    [
      'Only what was used in %{period} counts, so this must be fixed before you finalize.',
      'นับได้เฉพาะที่ใช้ในช่วง %{period} จึงต้องแก้ก่อนยืนยันผล',
    ],
  ),
  sameBill: wording(
    ['%{bill} is entered %{count} times.', 'รายการ %{bill} ถูกกรอกไว้ %{count} ครั้ง'],
    [
      'The site, dates and quantity all match. If it is one bill, the footprint reads too high.',
      'ทั้งสถานที่ วันที่ และปริมาณตรงกัน ถ้าเป็นบิลใบเดียวกัน ผลจะสูงเกินจริง',
    ],
  ),
  sameFile: wording(
    ['The same file is attached to %{bills}.', 'ไฟล์เดียวกันถูกแนบไว้กับ %{bills}'],
    ['A bill that was scanned twice is counted twice.', 'ถ้าบิลใบเดียวถูกสแกนสองครั้ง ปริมาณจะถูกนับซ้ำ'],
  ),
  farAbove: wording(
    ['%{bill} is about %{times} times the usual.', '%{bill} สูงกว่าปกติราว %{times} เท่า'],
    [
      'The others are around %{usual}. An extra digit or the wrong unit here would swell the whole footprint.',
      'รายการอื่นอยู่ที่ราว %{usual} ถ้าพิมพ์เลขเกินหรือเลือกหน่วยผิด ผลรวมจะสูงเกินจริงไปมาก',
    ],
  ),
  farBelow: wording(
    ['%{bill} is far below the usual.', '%{bill} ต่ำกว่าปกติมาก'],
    [
      'The others are around %{usual}. A misplaced point or the wrong unit would make this read low.',
      'รายการอื่นอยู่ที่ราว %{usual} ถ้าใส่จุดทศนิยมผิดที่หรือเลือกหน่วยผิด ผลจะต่ำกว่าจริง',
    ],
  ),
  looksLikeBaht: wording(
    ['%{bill} looks like an amount of money.', '%{bill} ดูเหมือนยอดเงินมากกว่าจำนวนหน่วย'],
    [
      'It alone has decimals, and it is %{times} times the usual %{usual}. Enter the units used, not the baht.',
      'เป็นรายการเดียวที่มีเศษสตางค์ และสูงเป็น %{times} เท่าของปกติ (%{usual}) ให้กรอกจำนวนหน่วยที่ใช้ ไม่ใช่ยอดเงิน',
    ],
  ),
  meterReadings: wording(
    [
      'These %{count} figures only ever go up, like a meter’s dial.',
      'ตัวเลขทั้ง %{count} รายการเพิ่มขึ้นตลอด เหมือนเลขอ่านมิเตอร์',
    ],
    [
      'Use is the difference between two readings. Adding up the readings themselves counts it many times over.',
      'ปริมาณที่ใช้คือเลขอ่านครั้งหลังลบครั้งก่อน ถ้านำเลขอ่านมาบวกกัน ผลจะสูงเกินจริงหลายเท่า',
    ],
  ),
  tooLarge: wording(
    ['%{amount} is far too much for a staff of %{people}.', '%{amount} มากเกินไปสำหรับพนักงาน %{people} คน'],
    [
      'That is %{perPerson} a person. The wrong unit, a meter reading or an amount in baht would swell the whole footprint.',
      'เท่ากับคนละ %{perPerson} อาจเลือกหน่วยผิด หรือกรอกเลขมิเตอร์หรือยอดเงินแทน ซึ่งทำให้ผลรวมสูงเกินจริงไปมาก',
    ],
  ),
  tooSmall: wording(
    ['%{amount} is far too little for a staff of %{people}.', '%{amount} น้อยเกินไปสำหรับพนักงาน %{people} คน'],
    [
      'That is %{perPerson} a person. The wrong unit, or one bill in place of all of %{period}, would make this read low.',
      'เท่ากับคนละ %{perPerson} อาจเลือกหน่วยผิด หรือกรอกบิลเดียวแทนยอดของทั้งช่วง %{period} ซึ่งทำให้ผลต่ำกว่าจริง',
    ],
  ),
  tooShort: wording(
    ['%{amount} is very little for the whole period.', '%{amount} น้อยมากสำหรับทั้งช่วงประเมิน'],
    [
      'It must cover every person and every day or trip, and the way back too. Otherwise it reads low.',
      'ต้องคูณจำนวนคนและจำนวนวันหรือเที่ยวให้ครบ รวมขากลับด้วย มิฉะนั้นผลจะต่ำกว่าจริง',
    ],
  ),
  nothingUsed: wording(
    ['No electricity was used in the whole period.', 'ปริมาณไฟฟ้าเป็นศูนย์ตลอดทั้งช่วง'],
    [
      'Power that is part of the rent still counts. Solar panels and certificates are never subtracted from it.',
      'ค่าไฟที่รวมอยู่ในค่าเช่าก็ต้องนับ และไม่นำโซลาร์เซลล์หรือใบรับรองพลังงานหมุนเวียนมาหักออก',
    ],
  ),
  tooCheap: wording(
    ['%{bill} works out at only %{price}.', '%{bill} คิดเป็นราคาเพียง %{price}'],
    [
      'We would expect %{least} to %{most} baht. The quantity may be the baht, a meter reading or in the wrong unit, and so too high.',
      'ปกติควรอยู่ที่ %{least} ถึง %{most} บาท ปริมาณที่กรอกอาจเป็นยอดเงิน เลขมิเตอร์ หรือผิดหน่วย ทำให้ผลสูงเกินจริง',
    ],
  ),
  tooDear: wording(
    ['%{bill} works out at %{price}.', '%{bill} คิดเป็นราคาสูงถึง %{price}'],
    [
      'We would expect %{least} to %{most} baht, so the quantity may be too low. %{hint}',
      'ปกติควรอยู่ที่ %{least} ถึง %{most} บาท ปริมาณที่กรอกจึงอาจต่ำกว่าจริง %{hint}',
    ],
  ),
  totalBesideBills: wording(
    ['A total of %{quantity} stands beside single bills%{site}.', 'มีทั้งยอดรวม %{quantity} และบิลรายใบ%{site}'],
    [
      'If the total includes those bills, they are counted twice. If it is another site or bill, give it a site name or dates.',
      'ถ้ายอดรวมนี้รวมบิลเหล่านั้นไว้แล้ว จะเป็นการนับซ้ำ ถ้าเป็นของอีกแห่งหรือบิลอีกใบ ให้ใส่ชื่อสถานที่หรือวันที่',
    ],
  ),
  twoTotals: wording(
    ['More than one total covers the whole period: %{bills}.', 'มียอดรวมทั้งช่วงมากกว่าหนึ่งยอด: %{bills}'],
    [
      'They are added together. If they are separate sites or bills, give each its own site name or dates.',
      'ทุกยอดถูกนำมาบวกกัน จึงอาจนับซ้ำ ถ้าเป็นคนละแห่งหรือคนละบิล ให้ใส่ชื่อสถานที่หรือวันที่ของแต่ละยอด',
    ],
  ),
  estimateBesideBill: wording(
    ['A real bill now covers an estimate: %{bills}.', 'มีบิลจริงของช่วงที่เคยประมาณไว้แล้ว: %{bills}'],
    ['Both are in the total, so those days count twice.', 'ทั้งบิลจริงและค่าประมาณอยู่ในยอดรวม ช่วงนั้นจึงถูกนับซ้ำ'],
  ),
  overlappingBills: wording(
    ['Some bills cover the same days: %{bills}.', 'มีบิลที่ช่วงวันที่ทับกัน: %{bills}'],
    [
      'From one meter, those days count twice. If they are separate meters, give each its own site name.',
      'ถ้าเป็นมิเตอร์เดียวกัน วันที่ทับกันจะถูกนับซ้ำ ถ้าเป็นคนละมิเตอร์ ให้ใส่ชื่อสถานที่แยกกัน',
    ],
  ),
  fuelAndDistance: wording(
    ['These km may already be counted as fuel, under “%{other}”.', 'ระยะทางนี้อาจถูกนับเป็นน้ำมันไว้แล้วใน “%{other}”'],
    [
      'Count the organization’s own vehicles by their fuel only. Distance is for vehicles that staff own or hire.',
      'รถขององค์กรให้นับจากน้ำมันอย่างเดียว ส่วนระยะทางใช้กับรถส่วนตัวของพนักงานหรือรถที่จ้าง มิฉะนั้นจะนับซ้ำ',
    ],
  ),
  twoSources: wording(
    ['This may repeat what is under “%{other}”.', 'รายการนี้อาจซ้ำกับที่กรอกไว้ใน “%{other}”'],
    [
      'Each bill belongs under one source only. Under two, it is counted twice.',
      'บิลแต่ละใบต้องอยู่ในแหล่งปล่อยเดียว ถ้ากรอกไว้สองแห่งจะถูกนับซ้ำ',
    ],
  ),
  missingMonths: wording(
    ['There is no bill for %{months}%{site}, so this reads low.', 'ยังไม่มีบิลของ %{months}%{site} ผลจึงต่ำกว่าจริง'],
    [
      'Add the bills or estimate them. Enter 0 for a month in which nothing was used.',
      'เพิ่มบิลที่ขาดหรือใช้ค่าประมาณ เดือนที่ไม่ได้ใช้เลยให้กรอก 0',
    ],
  ),
  missingDays: wording(
    ['No bill covers %{months}%{site}.', 'ยังไม่มีบิลของวันที่ %{months}%{site}'],
    [
      'Those days are left out. Add the bill that includes them with its own dates, and only its share is counted.',
      'วันเหล่านี้ยังไม่ถูกนับ ให้เพิ่มบิลที่คาบเกี่ยวพร้อมวันที่ตามบิล แอปจะนับเฉพาะส่วนที่อยู่ในช่วงประเมินให้',
    ],
  ),
  staleEstimate: wording(
    ['The estimate for %{bills} is out of date.', 'ค่าประมาณของ %{bills} ไม่เป็นปัจจุบันแล้ว'],
    [
      'The bills or the period that it was worked out from have changed, so its working no longer adds up.',
      'บิลหรือช่วงเวลาที่ใช้คำนวณเปลี่ยนไปแล้ว วิธีคิดในรายงานจึงไม่ตรงกับข้อมูลล่าสุด',
    ],
  ),
  wholeCharge: wording(
    ['%{bill} is as much gas as the whole system holds.', '%{bill} มากเท่ากับน้ำยาทั้งหมดที่เครื่องบรรจุได้'],
    [
      'Count only what was added, as on the service report. The figure on the plate is right only if the system lost everything.',
      'ให้นับเฉพาะที่ช่างเติมตามใบงาน ตัวเลขบนป้ายเครื่องจะใช้ได้ก็ต่อเมื่อน้ำยารั่วออกจนหมด',
    ],
  ),
  largeTopUp: wording(
    ['Was %{amount} really added in this period?', 'เติมน้ำยาไป %{amount} จริงในช่วงนี้ใช่ไหม'],
    [
      'It is a large part of your emissions. Count only what the technician added, not the charge on the unit’s plate.',
      'ปริมาณนี้เป็นสัดส่วนที่สูงมากของการปล่อย ให้นับเฉพาะที่ช่างเติม ไม่ใช่ความจุที่ระบุบนป้ายเครื่อง',
    ],
  ),
  pounds: wording(
    ['Is %{bill} a weight or a pressure?', '%{bill} เป็นน้ำหนักหรือแรงดัน'],
    [
      'On a Thai service slip, “ปอนด์” often means pressure (psi), which would count far too much gas. Ask the technician for the kg added.',
      'คำว่า “ปอนด์” ในใบงานช่างมักหมายถึงแรงดัน (psi) ถ้านับเป็นน้ำหนักผลจะสูงเกินจริงมาก ให้ถามช่างว่าเติมไปกี่กิโลกรัม',
    ],
  ),
  farFactor: wording(
    [
      'Your own factor, %{factor}, is far from the usual %{catalogFactor}.',
      'ค่าการปล่อยที่ระบุเอง %{factor} ต่างจากค่าปกติ %{catalogFactor} มาก',
    ],
    [
      'It may be in grams or tonnes, or for another unit. Nor should a factor be lowered for solar, recycling or credits.',
      'ค่านั้นอาจมีหน่วยเป็นกรัมหรือตัน หรือคิดต่อหน่วยอื่น และไม่ควรลดค่าการปล่อยเพื่อหักโซลาร์เซลล์ การรีไซเคิล หรือคาร์บอนเครดิต',
    ],
  ),
  productFactor: wording(
    ['%{factor} is the grid factor for product footprints.', '%{factor} เป็นค่าไฟฟ้าสำหรับคาร์บอนฟุตพริ้นท์ของผลิตภัณฑ์'],
    [
      'It includes producing the power stations’ fuel, which belongs in Scope 3. Scope 2 would read too high.',
      'ค่านี้รวมการผลิตเชื้อเพลิงของโรงไฟฟ้าซึ่งอยู่ในขอบเขตที่ 3 ถ้าใช้กับขอบเขตที่ 2 ผลจะสูงเกินจริง',
    ],
  ),
  certificatesAboveUse: wording(
    ['Certificates cover %{amount}, but you used %{limit}.', 'ใบรับรองมี %{amount} แต่ใช้ไฟฟ้าเพียง %{limit}'],
    [
      'They can cover no more than was used, so the rest is ignored. Check for a missing bill or the wrong unit.',
      'ใบรับรองใช้ได้ไม่เกินไฟฟ้าที่ใช้จริง ส่วนที่เกินจึงไม่ถูกนับ ลองตรวจว่าบิลขาดหรือเลือกหน่วยผิดหรือไม่',
    ],
  ),
  roseSharply: wording(
    ['%{amount} is %{times} times as much as in %{earlier}.', '%{amount} สูงเป็น %{times} เท่าของช่วง %{earlier}'],
    [
      'It was %{before} then. Unless the business changed, one of the two has the wrong unit or an extra digit.',
      'ช่วงนั้นใช้ %{before} ถ้ากิจการไม่ได้เปลี่ยนไปมาก ช่วงใดช่วงหนึ่งอาจผิดหน่วยหรือพิมพ์เลขเกิน',
    ],
  ),
  fellSharply: wording(
    ['%{amount} is far less than in %{earlier}.', '%{amount} น้อยกว่าช่วง %{earlier} มาก'],
    [
      'It was %{before} then. A missing bill or the wrong unit would show progress that did not happen.',
      'ช่วงนั้นใช้ %{before} ถ้าบิลขาดหรือเลือกหน่วยผิด รายงานจะแสดงว่าลดลงทั้งที่ไม่ได้ลดจริง',
    ],
  ),
  sameAsBefore: wording(
    ['%{amount} is exactly what it was in %{earlier}.', '%{amount} เท่ากับช่วง %{earlier} พอดี'],
    [
      'Real use rarely repeats exactly. An old figure would hide what changed.',
      'ปริมาณจริงแทบไม่เคยเท่าเดิมพอดี ถ้าเป็นตัวเลขเก่าที่ค้างอยู่ จะไม่เห็นการเปลี่ยนแปลงที่เกิดขึ้น',
    ],
  ),
  noElectricity: wording(
    ['You have no electricity.', 'ยังไม่มีรายการไฟฟ้า'],
    [
      'It is often the largest source. It counts even when the landlord bills it or it is part of the rent.',
      'ไฟฟ้ามักเป็นแหล่งปล่อยที่ใหญ่ที่สุด และต้องนับแม้จะจ่ายผ่านเจ้าของอาคารหรือรวมอยู่ในค่าเช่า',
    ],
  ),
  leasedElectricity: wording(
    ['Your only electricity is under leased space, in Scope 3.', 'ไฟฟ้าถูกกรอกไว้เฉพาะในพื้นที่เช่า ซึ่งอยู่ในขอบเขตที่ 3'],
    [
      'Power for a place that you run is Scope 2, even when the landlord bills it. As it is, Scope 2 reads low.',
      'ไฟฟ้าของพื้นที่ที่องค์กรใช้งานเองต้องอยู่ในขอบเขตที่ 2 แม้จะจ่ายผ่านเจ้าของอาคาร ตอนนี้ขอบเขตที่ 2 จึงต่ำกว่าจริง',
    ],
  ),
  noFleet: wording(
    ['You work in transport but have no vehicle fuel or hired freight.', 'เป็นธุรกิจขนส่ง แต่ยังไม่มีน้ำมันรถหรือการจ้างขนส่ง'],
    [
      'Moving goods is likely to be most of your footprint.',
      'การขนส่งน่าจะเป็นส่วนใหญ่ของคาร์บอนฟุตพริ้นท์ ถ้าไม่นับ ผลจะต่ำกว่าจริงมาก',
    ],
  ),
  noWaste: wording(
    ['You have staff but no waste.', 'มีพนักงาน แต่ยังไม่มีรายการขยะ'],
    [
      'Rubbish counts in Scope 3 even when the council or the landlord takes it away. A weekly estimate is enough.',
      'ขยะนับในขอบเขตที่ 3 แม้เทศบาลหรือเจ้าของอาคารจะเป็นผู้เก็บ ใช้ค่าประมาณต่อสัปดาห์ก็เพียงพอ',
    ],
  ),
  droppedSource: wording(
    [
      'This was %{percent}% of your footprint in %{earlier}, and is absent now.',
      'แหล่งนี้เคยคิดเป็น %{percent}% ในช่วง %{earlier} แต่ครั้งนี้ไม่มี',
    ],
    [
      'If it is still in use, leaving it out shows progress that did not happen.',
      'ถ้ายังใช้อยู่แต่ไม่ได้นับ รายงานจะแสดงว่าลดลงทั้งที่ไม่ได้ลดจริง',
    ],
  ),
  notSure: wording(
    ['Still to answer: %{question}', 'ยังค้างคำถามนี้: %{question}'],
    ['Until you know, the footprint may be missing it. %{whomToAsk}', 'ถ้ายังไม่ได้คำตอบ ผลอาจขาดส่วนนี้ไป %{whomToAsk}'],
  ),
  earlyPeriod: wording(
    [
      'The period starts before these factors came into force on %{since}.',
      'ช่วงประเมินเริ่มก่อนค่าการปล่อยชุดนี้มีผลเมื่อ %{since}',
    ],
    [
      'Edition %{version} is used for the whole period. That is fine, unless the result must match a report made with the earlier factors.',
      'แอปใช้ฉบับ %{version} ตลอดทั้งช่วง ซึ่งใช้ได้ เว้นแต่ต้องการให้ผลตรงกับรายงานเดิมที่ใช้ค่าฉบับก่อน',
    ],
  ),
  unlikePeriods: wording(
    ['This period is not set up like %{earlier}.', 'การประเมินครั้งนี้ตั้งค่าไม่เหมือนช่วง %{earlier}'],
    ['%{differences} The totals cannot be compared as they stand.', '%{differences} จึงนำยอดรวมมาเทียบกันตรง ๆ ไม่ได้'],
  ),
};

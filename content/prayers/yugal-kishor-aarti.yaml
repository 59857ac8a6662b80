category: aarti
deity: krishna
language: bra
title:
  hi: युगल किशोर आरती
  roman: Yugal Kishor Aarti
  en: Yugal Kishor Aarti
alternativeTitles:
  [
    Aarti Jugal Kisor Ki Kijai,
    आरति जुगलकिसोर की कीजै,
    Aarti Yugal Kishor Ki,
    Radha Krishna Aarti,
    Jugal Kishore Aarti,
    आरती युगल किशोर की,
    राधा कृष्ण आरती,
  ]
author:
  hi: परमानंददास
  en: Parmanand Das
occasion:
  hi: राधा-कृष्ण की संध्या-पूजा में, तथा राधाष्टमी और जन्माष्टमी पर गाई जाती है।
  en: Sung in the evening worship of Radha and Krishna, and on Radhashtami and Janmashtami.
verses:
  - hi: |
      आरति जुगलकिसोर की कीजै।
      तन मन धन न्योछावर कीजै॥
    roman: |
      Aarti Jugalkisor ki kijai
      Tan man dhan nyochhavar kijai
    en: >-
      Offer the aarti of the youthful pair, Radha and Krishna. Give up body, mind and wealth to
      them.
  - hi: |
      गौर स्याम मुख निरखन कीजै।
      प्रेम स्वरूप नयन भर पीजै॥
      रबि ससि कोटि बदन की सोभा।
      ताहि देखि मेरो मन लोभा ॥१॥
      आरति जुगलकिसोर की कीजै॥
    roman: |
      Gaur syam mukh nirkhan kijai
      Prem swaroop nayan bhar pijai
      Rabi sasi koti badan ki sobha
      Tahi dekhi mero man lobha
      Aarti Jugalkisor ki kijai
    en: >-
      Gaze on their faces, one fair and one dark, and let your eyes drink their fill of love's
      own form. Their faces have the splendour of ten million suns and moons; seeing it, my
      heart is captivated.
  - hi: |
      मोर मुकुट कर मुरली सोहै।
      नटवर वेष निरख मन मोहै॥
      ओढ़ें पीत नील पट सारी।
      कुंजन ललना-लालबिहारी ॥२॥
      आरति जुगलकिसोर की कीजै॥
    roman: |
      Mor mukut kar murli sohai
      Natvar vesh nirakh man mohai
      Odhen peet neel pat saari
      Kunjan lalna-Lalbihari
      Aarti Jugalkisor ki kijai
    en: >-
      He is lovely in his peacock crown, flute in hand; the sight of him dressed as the finest
      of dancers enchants the mind. Wearing a yellow robe and a blue sari, the maiden and her
      beloved wander in the groves.
  - hi: |
      श्री पुरुषोत्तम गिरिबरधारी।
      आरति करत सकल ब्रजनारी॥
      नँदनंदन बृषभानु-किसोरी।
      परमानँद प्रभु अबिचल जोरी ॥३॥
      आरति जुगलकिसोर की कीजै॥
    roman: |
      Shri Purushottam Giribardhari
      Aarti karat sakal Brajnari
      Nandnandan Brishbhanu-kisori
      Parmanand prabhu abichal jori
      Aarti Jugalkisor ki kijai
    en: >-
      He is the Supreme Person, the lifter of the great mountain, and all the women of Braj
      offer his aarti. The son of Nand and the daughter of Vrishabhanu, the Lord and Lady of
      Parmanand, are a pair for ever.

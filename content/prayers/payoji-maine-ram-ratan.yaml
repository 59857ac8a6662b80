category: bhajan
deity: ram
language: bra
title:
  hi: पायो जी मैंने राम रतन धन पायो
  roman: Payo Ji Maine Ram Ratan Dhan Payo
  en: Payoji Maine Ram Ratan
alternativeTitles: [Ram Ratan Dhan Payo, Meera Bhajan, राम रतन धन पायो, पायो जी म्हे तो, मीरा भजन]
author:
  hi: मीराबाई
  en: Mirabai
occasion:
  hi: सत्संग और भजन-संध्या में, विशेषकर गुरु पूर्णिमा पर गाया जाता है।
  en: Sung in satsang and at evenings of bhajans, especially on Guru Purnima.
verses:
  - hi: |
      पायो जी मैंने राम रतन धन पायो॥
    roman: |
      Payo ji maine Ram ratan dhan payo
    en: >-
      I have found it: I have found the treasure, the jewel that is Ram.
  - hi: |
      वस्तु अमोलक दी मेरे सतगुरु,
      किरपा कर अपनायो ॥१॥
      पायो जी मैंने राम रतन धन पायो॥
    roman: |
      Vastu amolak di mere satguru
      Kirpa kar apnayo
      Payo ji maine Ram ratan dhan payo
    en: >-
      My true guru gave me a thing beyond price, and in his grace made me his own.
  - hi: |
      जनम-जनम की पूँजी पाई,
      जग में सभी खोवायो ॥२॥
      पायो जी मैंने राम रतन धन पायो॥
    roman: |
      Janam-janam ki poonji paai
      Jag mein sabhi khovayo
      Payo ji maine Ram ratan dhan payo
    en: >-
      I have gained the wealth of many lifetimes, though I have lost all that belongs to the
      world.
  - hi: |
      खरच न खूटे, चोर न लूटे,
      दिन-दिन बढ़त सवायो ॥३॥
      पायो जी मैंने राम रतन धन पायो॥
    roman: |
      Kharach na khoote, chor na loote
      Din-din badhat savayo
      Payo ji maine Ram ratan dhan payo
    en: >-
      Spending does not exhaust it, and no thief can steal it. Day by day it grows the greater.
  - hi: |
      सत की नाव खेवटिया सतगुरु,
      भवसागर तर आयो ॥४॥
      पायो जी मैंने राम रतन धन पायो॥
    roman: |
      Sat ki naav khevatiya satguru
      Bhavsagar tar aayo
      Payo ji maine Ram ratan dhan payo
    en: >-
      With truth for my boat and the true guru for my boatman, I have crossed the ocean of
      worldly life.
  - hi: |
      मीरा के प्रभु गिरिधर नागर,
      हरख-हरख जस गायो ॥५॥
      पायो जी मैंने राम रतन धन पायो॥
    roman: |
      Meera ke prabhu Giridhar naagar
      Harakh-harakh jas gaayo
      Payo ji maine Ram ratan dhan payo
    en: >-
      Mira's Lord is the gallant Giridhar; with joy upon joy she sings his glory.

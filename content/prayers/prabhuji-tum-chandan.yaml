category: bhajan
deity: ram
language: hi
title:
  hi: प्रभुजी तुम चंदन हम पानी
  roman: Prabhuji Tum Chandan Ham Pani
  en: Prabhuji Tum Chandan
alternativeTitles:
  [Prabhu Ji Tum Chandan Hum Pani, Ravidas Bhajan, Raidas Ke Pad, प्रभु जी तुम चन्दन हम पानी, रविदास भजन, रैदास के पद]
author:
  hi: संत रविदास
  en: Sant Ravidas
occasion:
  hi: सत्संग और प्रार्थना-सभाओं में, विशेषकर रविदास जयंती पर गाया जाता है।
  en: Sung in satsang and at prayer meetings, especially on Ravidas Jayanti.
verses:
  - hi: |
      प्रभुजी, तुम चंदन, हम पानी।
      जाकी अँग-अँग बास समानी॥
    roman: |
      Prabhuji, tum chandan, ham pani
      Jaaki ang-ang baas samani
    en: >-
      Lord, you are the sandalwood and I am the water; your fragrance has entered my every limb.
  - hi: |
      प्रभुजी, तुम घन बन, हम मोरा।
      जैसे चितवत चंद चकोरा ॥१॥
      प्रभुजी, तुम चंदन, हम पानी॥
    roman: |
      Prabhuji, tum ghan ban, ham mora
      Jaise chitvat chand chakora
      Prabhuji, tum chandan, ham pani
    en: >-
      Lord, you are the rain cloud over the forest and I am the peacock; I gaze on you as the
      chakor bird gazes on the moon.
  - hi: |
      प्रभुजी, तुम दीपक, हम बाती।
      जाकी जोति बरै दिन राती ॥२॥
      प्रभुजी, तुम चंदन, हम पानी॥
    roman: |
      Prabhuji, tum deepak, ham baati
      Jaaki joti barai din raati
      Prabhuji, tum chandan, ham pani
    en: >-
      Lord, you are the lamp and I am the wick, whose flame burns day and night.
  - hi: |
      प्रभुजी, तुम मोती, हम धागा।
      जैसे सोनहि मिलत सुहागा ॥३॥
      प्रभुजी, तुम चंदन, हम पानी॥
    roman: |
      Prabhuji, tum moti, ham dhaga
      Jaise sonahi milat suhaga
      Prabhuji, tum chandan, ham pani
    en: >-
      Lord, you are the pearl and I am the thread; we meet as gold meets the borax that refines
      it.
  - hi: |
      प्रभुजी, तुम स्वामी, हम दासा।
      ऐसी भगति करै रैदासा ॥४॥
      प्रभुजी, तुम चंदन, हम पानी॥
    roman: |
      Prabhuji, tum swami, ham dasa
      Aisi bhagati karai Raidasa
      Prabhuji, tum chandan, ham pani
    en: >-
      Lord, you are the master and I am the servant. Such is the devotion that Raidas offers.

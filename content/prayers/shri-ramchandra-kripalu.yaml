category: bhajan
deity: ram
language: awa
title:
  hi: श्री रामचंद्र कृपालु भजु मन
  roman: Shri Ramchandra Kripalu Bhaju Man
  en: Shri Ramchandra Kripalu
alternativeTitles: [Ram Stuti, Shri Ram Chandra Kripalu Bhajman, राम स्तुति, श्री रामचन्द्र कृपालु भजमन]
author:
  hi: गोस्वामी तुलसीदास
  en: Goswami Tulsidas
occasion:
  hi: श्रीराम की नित्य पूजा में, राम नवमी पर और रामचरितमानस के पाठ के साथ गाया जाता है।
  en: Sung in the daily worship of Ram, on Ram Navami and with readings of the Ramcharitmanas.
verses:
  - hi: |
      श्री रामचंद्र कृपालु भजु मन
      हरण भवभय दारुणं।
      नवकंज-लोचन कंज-मुख
      कर-कंज पद कंजारुणं ॥१॥
    roman: |
      Shri Ramchandra kripalu bhaju man
      Haran bhavbhay darunam
      Navkanj-lochan kanj-mukh
      Kar-kanj pad kanjarunam
    en: >-
      O my mind, worship the gracious Shri Ramchandra, who takes away the terrible fear of
      worldly life. His eyes are like fresh lotuses, his face and hands are lotuses, and his
      feet are like the red lotus.
  - hi: |
      कंदर्प अगणित अमित छबि
      नवनील-नीरद सुंदरं।
      पट पीत मानहु तड़ित रुचि शुचि
      नौमि जनक सुतावरं ॥२॥
    roman: |
      Kandarp aganit amit chhabi
      Navneel-neerad sundaram
      Pat peet maanahu tadit ruchi shuchi
      Naumi Janak sutavaram
    en: >-
      His boundless beauty is that of countless gods of love; he is lovely as a fresh, dark rain
      cloud, and his yellow robe gleams like lightning. I bow to the pure bridegroom of Janak's
      daughter.
  - hi: |
      भजु दीनबंधु दिनेश दानव
      दैत्यवंश-निकंदनं।
      रघुनंद आनँदकंद कोशल
      चंद दशरथ-नंदनं ॥३॥
    roman: |
      Bhaju deenbandhu dinesh danav
      Daityavansh-nikandanam
      Raghunand anandkand Koshal
      Chand Dashrath-nandanam
    en: >-
      Worship the friend of the lowly, radiant as the sun, who uproots the race of demons: the
      delight of the Raghus, the source of bliss, the moon of Koshal, the son of Dashrath.
  - hi: |
      सिर मुकुट कुंडल तिलक चारु
      उदारु अंग बिभूषणं।
      आजानुभुज शर-चाप-धर
      संग्राम-जित-खरदूषणं ॥४॥
    roman: |
      Sir mukut kundal tilak charu
      Udaru ang bibhushanam
      Aajanubhuj shar-chaap-dhar
      Sangram-jit-Khardushanam
    en: >-
      He wears a crown on his head, earrings and a lovely tilak, and ornaments on his noble
      limbs. His arms reach to his knees; he bears bow and arrow, and he conquered Khar and
      Dushan in battle.
  - hi: |
      इति वदति तुलसीदास शंकर
      शेष-मुनि-मन-रंजनं।
      मम हृदय-कंज निवास कुरु
      कामादि खल-दल-गंजनं ॥५॥
    roman: |
      Iti vadati Tulsidas Shankar
      Shesh-muni-man-ranjanam
      Mam hriday-kanj nivas kuru
      Kaamadi khal-dal-ganjanam
    en: >-
      Thus says Tulsidas: you who delight the hearts of Shankar, Shesh and the sages, dwell in
      the lotus of my heart, you who crush desire and all its wicked host.
  - hi: |
      मनु जाहिं राचेउ मिलिहि सो बरु
      सहज सुंदर साँवरो।
      करुना निधान सुजान सीलु
      सनेहु जानत रावरो ॥६॥
    roman: |
      Manu jaahin raacheu milihi so baru
      Sahaj sundar saanvaro
      Karuna nidhan sujan seelu
      Sanehu jaanat raavaro
    en: >-
      “You shall have the bridegroom on whom your heart is set, the dark one, beautiful by
      nature. He is a treasury of compassion, all-knowing, and he knows your goodness and your
      love.”
  - hi: |
      एहि भाँति गौरि असीस सुनि सिय
      सहित हियँ हरषीं अली।
      तुलसी भवानिहि पूजि पुनि पुनि
      मुदित मन मंदिर चली ॥७॥
    roman: |
      Ehi bhaanti Gauri asees suni Siya
      Sahit hiyan harasheen ali
      Tulsi Bhavanihi pooji puni puni
      Mudit man mandir chali
    en: >-
      Hearing Gauri give this blessing, Sita and her companions rejoiced at heart. She
      worshipped Bhavani again and again, says Tulsi, and went home to the palace full of joy.
